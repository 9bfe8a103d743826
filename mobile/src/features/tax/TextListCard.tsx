import type { ReactNode } from 'react';
import { Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/tax';

interface Props {
  title: string;
  /** One item per line. */
  text: string;
  isNumbered?: boolean;
  footnote?: string;
}

export function TextListCard({ title, text, isNumbered, footnote }: Props): ReactNode {
  return (
    <Card className="gap-2">
      <Text variant="strong" role="heading">
        {title}
      </Text>
      {text.split('\n').map((item, index) => (
        <Row key={item} className="items-start gap-2">
          <Text className="text-sm font-bold text-accent">{isNumbered ? `${index + 1}.` : '•'}</Text>
          <Text className="flex-1 text-sm">{item}</Text>
        </Row>
      ))}
      {footnote !== undefined && <Text variant="caption">{footnote}</Text>}
    </Card>
  );
}

export function NotCoveredCard(): ReactNode {
  return <TextListCard title={t('notCoveredTitle')} text={t('notCovered')} footnote={t('notCoveredHint')} />;
}
