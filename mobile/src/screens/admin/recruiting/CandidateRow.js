import { toBusinessDate } from '@lingban/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// React Native's own Pressable also fires at the end of a swipe.
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, IconAction, ListItem, NameBadge, OutlineIcon } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { OfferStatusIndicator } from './OfferSection';

function getPressedStyle({ pressed }) {
  return { opacity: pressed ? 0.6 : 1 };
}

function SwipeLabel({ action: { icon, label, isDestructive } }) {
  return (
    <View
      aria-hidden
      className={`m-1 w-32 items-center justify-center gap-1 rounded-lg px-2 ${isDestructive ? 'bg-danger' : 'bg-accent'}`}
    >
      <OutlineIcon name={icon} size={18} color="surface" />
      <AppText variant="caption" color="surface" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

/** A swipe to the right runs the first of `stageActions`, and a swipe to the left the rejection. */
export function CandidateRow({ candidate, stageActions, onOpenMenu }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const navigation = useNavigation();
  const swipeableRef = useRef(null);
  const { id: candidateId, name, phone, stage, stageChangedAt, offerStatus } = candidate;
  const [forwardAction] = stageActions;
  const rejectAction = stageActions.find(action => action.isDestructive);
  const stageText = `${t(`recruiting.stages.${stage}`)} · ${formatMonthDay(toBusinessDate(stageChangedAt))}`;

  function runSwipeAction(direction) {
    swipeableRef.current.close();
    (direction === SwipeDirection.RIGHT ? forwardAction : rejectAction).onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={forwardAction && (() => <SwipeLabel action={forwardAction} />)}
      renderRightActions={rejectAction && (() => <SwipeLabel action={rejectAction} />)}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={runSwipeAction}
    >
      <View className="flex-row items-center bg-surface pr-2">
        <View className="flex-1">
          <Pressable
            role="button"
            style={getPressedStyle}
            onPress={() => navigation.navigate('Candidate', { candidateId })}
          >
            <ListItem
              leading={<NameBadge name={name} />}
              title={name}
              subtitle={`${phone}\n${stageText}`}
              status={stage === 'offer' && <OfferStatusIndicator status={offerStatus} />}
            />
          </Pressable>
        </View>
        {forwardAction && (
          <IconAction
            icon="more-vertical"
            label={t('recruiting.candidate.changeStageOf', { name })}
            color="secondary"
            onPress={onOpenMenu}
          />
        )}
      </View>
    </Swipeable>
  );
}
