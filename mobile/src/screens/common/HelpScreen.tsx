import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FirstStepsCard } from '../../features/home/FirstStepsCard';
import { FAQ_TOPICS, t } from '../../i18n/messages/help';
import { useMembership } from '../../store/session';

export function HelpScreen(): ReactNode {
  const isAdmin = useMembership()?.role === 'admin';
  return (
    <Screen title={t('title')}>
      {isAdmin && <FirstStepsCard />}
      <Section title={t('faq')}>
        {FAQ_TOPICS.map((topic) => (
          <Collapsible key={topic} title={t(`${topic}.question`)}>
            <Text className="text-muted">{t(`${topic}.answer`)}</Text>
          </Collapsible>
        ))}
      </Section>
    </Screen>
  );
}
