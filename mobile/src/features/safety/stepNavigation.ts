import type { DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import type { DutyStep } from '@hakobicho/domain/contract/safety/duties';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/messages/safety';
import { playResultHaptic } from '../../services/haptics';
import { showToast } from '../../store/toast';
import type { DutyFormParams } from '../../types/navigation';
import { RECORD_TYPES } from './recordTypes';

/** Every step's submit button has the same position, so a double tap would otherwise submit the next step. */
const DOUBLE_TAP_TIMEOUT_MS = 500;

interface StepDefinition {
  type: DutyRecordType;
  formParams?: object;
  /** The step that the guided flow opens next. */
  following?: DutyStep;
}

export const STEPS: Record<DutyStep, StepDefinition> = {
  inspection: { type: 'inspection', following: 'preRollCall' },
  preRollCall: { type: 'roll_call', formParams: { kind: 'pre' }, following: 'tripStart' },
  tripStart: { type: 'trip', formParams: { phase: 'start' } },
  tripEnd: { type: 'trip', formParams: { phase: 'end' }, following: 'postRollCall' },
  postRollCall: { type: 'roll_call', formParams: { kind: 'post' } },
};

function getFormRoute(step: DutyStep, params: DutyFormParams): [name: string, params: object] {
  const { type, formParams } = STEPS[step];
  return [RECORD_TYPES[type].formScreen, { ...formParams, ...params }];
}

export function useOpenStepForm(): (step: DutyStep, params: DutyFormParams) => void {
  const navigation = useNavigation();
  return (step, params) => navigation.dispatch(CommonActions.navigate(...getFormRoute(step, params)));
}

export interface SavedStep {
  id: string;
  driverUserId: string | null;
  vehicleId: string;
  passed: boolean;
}

/** The `FormScreen` props that continue the guided flow, or else show the saved record. */
export function useStepCompletion(
  step: DutyStep,
  params: DutyFormParams,
  canContinue = true,
): { submitLabel: string | undefined; submitDelayMs: number; onSuccess: (saved: SavedStep) => void } {
  const navigation = useNavigation();
  const { type, following } = STEPS[step];
  const isGuided = params.flow === 'guided' && canContinue;

  function completeStep({ id, driverUserId, vehicleId, passed }: SavedStep): void {
    playResultHaptic(passed);
    if (isGuided && following) {
      const route = getFormRoute(following, {
        flow: 'guided',
        driverUserId: driverUserId ?? undefined,
        vehicleId,
      });
      return navigation.dispatch(StackActions.replace(...route));
    }
    showToast(t('recorded'));
    if (isGuided || params.id || params.date) navigation.goBack();
    else navigation.dispatch(StackActions.replace(RECORD_TYPES[type].detailScreen, { id }));
  }

  return {
    submitLabel: isGuided ? t(`submit.${step}`) : undefined,
    submitDelayMs: isGuided ? DOUBLE_TAP_TIMEOUT_MS : 0,
    onSuccess: completeStep,
  };
}
