import { isFeatureInPlan, type Plan, PLAN_TABLE, PLANS } from '@hakobicho/domain/plans';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Card, CARD_CLASSES } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t as tPlans } from '../../i18n/messages/plans';
import { t } from '../../i18n/messages/subscription';

/** What `plan` adds to the plan below it, according to the table that the API enforces. */
function listBenefits(plan: Plan): string[] {
  const lowerPlan = PLANS[PLANS.indexOf(plan) - 1];
  if (!lowerPlan) return [t('includesRecords'), t('includesMoney'), t('includesQuestions')];
  const { features, driverSeats } = PLAN_TABLE[plan];
  const addedFeatures = features.filter(
    (feature) => feature !== 'drivers' && !isFeatureInPlan(lowerPlan, feature),
  );
  return [
    t('includesLowerPlan', { plan: tPlans(`plan.${lowerPlan}`) }),
    ...addedFeatures.map((feature) => tPlans(`feature.${feature}`)),
    ...(driverSeats > 0 ? [t('includesSeats', { seatCount: driverSeats })] : []),
  ];
}

interface Props {
  plan: Plan;
  /** Undefined until the store has answered. */
  displayPrice: string | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  /** Undefined for a plan that cannot be bought now. */
  onSelect?: () => void;
}

export function PlanCard({ plan, displayPrice, isCurrent, isSelected, onSelect }: Props): ReactNode {
  const content = (
    <>
      <Box>
        <Row className="flex-wrap gap-x-2 gap-y-0">
          {onSelect && (
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={isSelected ? 'accent' : 'muted'}
            />
          )}
          <Text variant="heading">{tPlans(`plan.${plan}`)}</Text>
          {isCurrent && (
            <Box>
              <Badge tone="success" label={t('inUse')} />
            </Box>
          )}
          {displayPrice !== undefined && (
            <Text variant="title" className="grow text-right">
              {displayPrice}
              {plan !== 'free' && <Text variant="caption">{t('perMonth')}</Text>}
            </Text>
          )}
        </Row>
        <Text variant="caption">{t(`audience.${plan}`)}</Text>
      </Box>
      <Box className="gap-1">
        {listBenefits(plan).map((benefit) => (
          <Row key={benefit} className="items-start gap-2">
            <Icon name="checkmark" size={18} color="accent" />
            <Text className="flex-1 text-sm">{benefit}</Text>
          </Row>
        ))}
      </Box>
    </>
  );
  if (!onSelect) return <Card>{content}</Card>;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={[CARD_CLASSES, isSelected && 'border-accent bg-quiet']}
    >
      {content}
    </Touchable>
  );
}
