import { buildTextSchema } from '../validation/fields.js';

const ENGLISH_NAMES = new Map(
  Object.entries({
    北京: 'Beijing',
    上海: 'Shanghai',
    广州: 'Guangzhou',
    深圳: 'Shenzhen',
    天津: 'Tianjin',
    重庆: 'Chongqing',
    杭州: 'Hangzhou',
    南京: 'Nanjing',
    苏州: 'Suzhou',
    成都: 'Chengdu',
    武汉: 'Wuhan',
    西安: "Xi'an",
    长沙: 'Changsha',
    郑州: 'Zhengzhou',
    青岛: 'Qingdao',
    济南: 'Jinan',
    宁波: 'Ningbo',
    合肥: 'Hefei',
    厦门: 'Xiamen',
    东莞: 'Dongguan',
    佛山: 'Foshan',
    无锡: 'Wuxi',
    沈阳: 'Shenyang',
    大连: 'Dalian',
    昆明: 'Kunming',
  }),
);

function toLookupKey(name) {
  return name.toLowerCase().replace(/ (city|shi)$|[\s'’]/g, '');
}

const CHINESE_NAMES = new Map(
  [...ENGLISH_NAMES].map(([chineseName, englishName]) => [toLookupKey(englishName), chineseName]),
);

/** Returns the stored spelling: "上海市" and "Shanghai" both give "上海". Any other city is accepted. */
export function normalizeCity(text) {
  const name = text
    .normalize('NFKC')
    .trim()
    .replace(/^(.{2,}?)市+$/, '$1');
  return CHINESE_NAMES.get(toLookupKey(name)) ?? name;
}

export function formatCity(city, language) {
  return language === 'en' ? (ENGLISH_NAMES.get(city) ?? city) : city;
}

export const citySchema = buildTextSchema(50).overwrite(normalizeCity);
