import type { NotificationTarget } from '@hakobicho/domain/contract/notifications/notifications';
import { create } from 'zustand';
import { confirmDiscard } from '../../components/form/confirmDiscard';
import { t } from '../../i18n/messages/notifications';
import { selectMembership, useSession } from '../../store/session';
import { showToast } from '../../store/toast';
import { hasUnsavedForm } from '../../store/unsavedForms';

/** A target that `TargetOpener` opens once the navigator has rendered the target's business. */
export const usePendingTarget = create<{ target: NotificationTarget | null }>(() => ({ target: null }));

export function showTargetMissing(): void {
  showToast(t('targetMissing'), 'danger');
}

/** Switches to the business of `target`, then opens its screen. */
export function openTarget(target: NotificationTarget): void {
  const session = useSession.getState();
  const isMember = session.account?.memberships.some(({ businessId }) => businessId === target.businessId);
  if (!isMember) return showTargetMissing();

  function switchToTarget(): void {
    useSession.setState({ selectedBusinessId: target.businessId });
    usePendingTarget.setState({ target });
  }

  // Switching business closes every screen without running the forms' own discard guards.
  const wouldDiscardForm = selectMembership(session)?.businessId !== target.businessId && hasUnsavedForm();
  if (wouldDiscardForm) confirmDiscard(switchToTarget);
  else switchToTarget();
}
