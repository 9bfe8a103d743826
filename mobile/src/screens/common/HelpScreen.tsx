import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FirstStepsCard } from '../../features/home/FirstStepsCard';
import { FAQ_TOPICS, t } from '../../i18n/messages/help';
import { useMembership } from '../../store/session';

function FaqSection({ group }: { group: keyof typeof FAQ_TOPICS }): ReactNode {
  return (
    <Section title={t(group)}>
      {FAQ_TOPICS[group].map((topic) => (
        <Collapsible key={topic} title={t(`${topic}.question`)}>
          <Text className="text-muted">{t(`${topic}.answer`)}</Text>
        </Collapsible>
      ))}
    </Section>
  );
}

export function HelpScreen(): ReactNode {
  const isAdmin = useMembership()?.role === 'admin';
  return (
    <Screen title={t('title')}>
      {isAdmin && <FirstStepsCard />}
      <FaqSection group="driving" />
      {isAdmin && <FaqSection group="money" />}
      <FaqSection group="team" />
      <FaqSection group="account" />
    </Screen>
  );
}
