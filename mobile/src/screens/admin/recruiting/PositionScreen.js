import { CANDIDATE_STAGES } from '@lingban/domain/recruiting/stages';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../components/QueryScreen';
import {
  ActionButton,
  IconAction,
  InlineAlert,
  MenuSheet,
  ScreenLayout,
  SearchInput,
  SegmentedControl,
} from '../../../components/ui';
import { usePosition, useSavePosition } from '../../../services/positions.service';
import { CandidateList } from './CandidateList';

function PositionPipeline({ position, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: positionId, title, openings, stageCounts } = position;
  const savePosition = useSavePosition(positionId);
  const [stage, setStage] = useState('applied');
  const [search, setSearch] = useState('');
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isOpen = position.status === 'open';

  const qrCodeAction = {
    label: t('recruiting.qrCode.show'),
    onPress: () => navigation.navigate('PositionQrCode', { position }),
  };
  const statusAction = {
    label: isOpen ? t('recruiting.position.close') : t('recruiting.position.reopen'),
    onPress: () => savePosition.mutate({ status: isOpen ? 'closed' : 'open' }),
  };
  const menuActions = [
    {
      label: t('recruiting.position.edit'),
      icon: 'edit-2',
      onPress: () => navigation.navigate('PositionForm', { position }),
    },
    { ...statusAction, icon: isOpen ? 'pause-circle' : 'play-circle' },
  ];

  const actions = (
    <>
      <IconAction
        icon="plus"
        label={t('recruiting.candidate.add')}
        onPress={() => navigation.navigate('CandidateForm', { positionId })}
      />
      <IconAction icon="more-horizontal" label={t('common.more')} onPress={() => setMenuOpen(true)} />
    </>
  );
  const stageOptions = CANDIDATE_STAGES.map(value => ({
    value,
    label: `${t(`recruiting.stages.${value}`)}\n${stageCounts[value]}`,
  }));
  const toolbar = (
    <>
      <SearchInput placeholder={t('recruiting.candidate.searchPlaceholder')} onSearch={setSearch} />
      {!search && <SegmentedControl options={stageOptions} value={stage} onChange={setStage} />}
    </>
  );
  const statusAlert = (!isOpen || stageCounts.hired >= openings) && (
    <InlineAlert
      message={isOpen ? t('recruiting.position.filledNotice') : t('recruiting.position.closedNotice')}
      action={statusAction}
    />
  );

  return (
    <ScreenLayout
      title={title}
      actions={actions}
      toolbar={toolbar}
      footer={<ActionButton icon="maximize" {...qrCodeAction} />}
      isScrollable={false}
    >
      <CandidateList
        filters={search ? { positionId, search } : { positionId, stage }}
        header={statusAlert}
        onRefresh={onRefresh}
      />
      {isMenuOpen && <MenuSheet title={title} actions={menuActions} onClose={() => setMenuOpen(false)} />}
    </ScreenLayout>
  );
}

export function PositionScreen({ route }) {
  const { t } = useTranslation();
  const positionQuery = usePosition(route.params.positionId);
  return (
    <QueryScreen title={t('menu.positions')} query={positionQuery}>
      {position => <PositionPipeline position={position} onRefresh={positionQuery.refetch} />}
    </QueryScreen>
  );
}
