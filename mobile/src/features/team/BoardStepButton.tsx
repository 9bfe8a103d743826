import type { BoardStep } from '@hakobicho/domain/contract/team/board';
import { getJstTime } from '@hakobicho/domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n/messages/board';

const DETAIL_SCREENS = {
  inspection: 'Inspection',
  preRollCall: 'RollCall',
  tripStart: 'Trip',
  tripEnd: 'Trip',
  postRollCall: 'RollCall',
} as const;

export function BoardStepButton({ step, id, at, passed }: BoardStep): ReactNode {
  const navigation = useNavigation();
  const label = t(`step.${step}`);
  const time = getJstTime(at);
  return (
    <Touchable
      aria-label={passed ? `${label} ${time}` : `${label} ${time} ${t('status.failed')}`}
      onPress={() => navigation.navigate(DETAIL_SCREENS[step], { id })}
      className={['min-w-14 items-center rounded-xl px-2 py-1', passed ? 'bg-quiet' : 'bg-danger-wash']}
    >
      <Text className={['text-xs', passed ? 'text-muted' : 'text-danger']}>{label}</Text>
      <Row className="gap-1">
        {!passed && <Icon name="alert-circle" size={14} color="danger" />}
        <Text className={['text-sm font-bold', !passed && 'text-danger']}>{time}</Text>
      </Row>
    </Touchable>
  );
}
