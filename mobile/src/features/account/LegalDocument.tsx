import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

interface Props<Name extends string> {
  sections: readonly Name[];
  translate: (key: 'title' | `${NoInfer<Name>}.${'heading' | 'body'}`) => string;
}

export function LegalDocument<Name extends string>({ sections, translate }: Props<Name>): ReactNode {
  return (
    <Screen title={translate('title')}>
      {sections.map((name) => (
        <Section key={name} title={translate(`${name}.heading`)}>
          <Text selectable>{translate(`${name}.body`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
