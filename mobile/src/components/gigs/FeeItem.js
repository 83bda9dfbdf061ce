import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../ui';
import { GigStatus } from './GigStatus';

/** `detail` is an optional line above the amounts. */
export function FeeItem({ fee: { method, gross, tax, net, status }, title, detail, onPress }) {
  const { t } = useTranslation();
  const amounts = t(`gigs.fees.methods.${method}`, { gross: formatYuan(gross), tax: formatYuan(tax) });
  return (
    <ListItem
      title={title}
      subtitle={detail ? `${detail}\n${amounts}` : amounts}
      value={formatYuan(net)}
      status={<GigStatus kind="fee" status={status} />}
      onPress={onPress}
    />
  );
}
