import type { ImportReport } from '@hakobicho/domain/contract/imports/imports';
import type { ImportKind } from '@hakobicho/domain/imports/fields';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FileStep, type InspectedFile } from './FileStep';
import { MappingStep } from './MappingStep';
import { type Preview, PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

type WizardState =
  | { step: 'file' }
  | { step: 'columns'; source: InspectedFile }
  | { step: 'review'; preview: Preview }
  | { step: 'result'; source: InspectedFile; report: ImportReport };

const BACK_ACTIONS = ['GO_BACK', 'POP'];

export function ImportWizard({ kind }: { kind: ImportKind }): ReactNode {
  const navigation = useNavigation();
  const [state, setState] = useState<WizardState>({ step: 'file' });
  const showColumns = (source: InspectedFile): void => setState({ step: 'columns', source });
  const showPreview = (preview: Preview): void => setState({ step: 'review', preview });

  // Back returns to the previous step instead of leaving the screen.
  usePreventRemove(state.step === 'columns' || state.step === 'review', ({ data: { action } }) => {
    if (!BACK_ACTIONS.includes(action.type)) navigation.dispatch(action);
    else if (state.step === 'review') showColumns(state.preview.source);
    else setState({ step: 'file' });
  });

  switch (state.step) {
    case 'file':
      return <FileStep kind={kind} onInspected={showColumns} />;
    case 'columns': {
      const { sheetIndex, headerRow } = state.source.layout;
      return (
        <MappingStep
          key={`${sheetIndex}:${headerRow}`}
          source={state.source}
          onInspected={showColumns}
          onPreviewed={showPreview}
        />
      );
    }
    case 'review':
      return (
        <PreviewStep
          preview={state.preview}
          onPreviewed={showPreview}
          onImported={(report) => setState({ step: 'result', source: state.preview.source, report })}
        />
      );
    case 'result':
      return (
        <ResultStep
          source={state.source}
          report={state.report}
          onChooseSheet={() => showColumns(state.source)}
          onRestart={() => setState({ step: 'file' })}
        />
      );
  }
}
