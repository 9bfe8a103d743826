import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n/messages/settings';
import { usePreferences } from '../../store/preferences';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'ja', 'en'] as const;

export function SettingsScreen(): ReactNode {
  const preferences = usePreferences();
  return (
    <Screen title={t('title')}>
      <Card className="gap-5">
        <Field label={t('theme')}>
          <SegmentedControl
            label={t('theme')}
            options={THEMES.map((value) => ({ value, label: t(value) }))}
            value={preferences.theme}
            onChange={(theme) => usePreferences.setState({ theme })}
          />
        </Field>
        <Field label={t('language')} hint={t('languageHint')}>
          <SegmentedControl
            label={t('language')}
            options={LANGUAGES.map((value) => ({ value, label: t(value) }))}
            value={preferences.language}
            onChange={(language) => usePreferences.setState({ language })}
          />
        </Field>
      </Card>
    </Screen>
  );
}
