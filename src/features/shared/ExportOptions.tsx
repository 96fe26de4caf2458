import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { EXPORT_FAILURE_MESSAGE } from './useExportContext';
import { ValidationError } from '../../domain/ValidationError';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { ExportDocument } from '../../services/exportDocument';
import { useServices } from '../../services/ServicesContext';
import { shareExport } from '../../storage/shareExport';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { useColors } from '../../ui/theme';

type ExportOption = {
  title: string;
  description: string;
  icon: LucideIcon;
  createDocument: () => Promise<ExportDocument>;
};

type ExportOptionsProps = {
  options: readonly ExportOption[];
  /** Called once the system share sheet has closed: on iOS it would close with its parent Modal. */
  onFinish: () => void;
};

type Attempt = { option: ExportOption; status: 'running' | 'failed'; error?: unknown };

/** The content of an export sheet, with the progress or failure of the chosen option. */
export function ExportOptions({ options, onFinish }: ExportOptionsProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const formatter = useFormatter();
  const services = useServices();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  // Blocks a double tap. Unmounting resets it, which cancels a document that is not yet shared.
  const isRunningRef = useRef(false);
  useEffect(
    () => () => {
      isRunningRef.current = false;
    },
    [],
  );

  async function shareOption(option: ExportOption): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setAttempt({ option, status: 'running' });
    try {
      const document = await option.createDocument();
      if (isRunningRef.current) {
        await shareExport(services, document);
        onFinish();
      }
    } catch (error) {
      services.playHaptic('error');
      setAttempt({ option, status: 'failed', error });
    } finally {
      isRunningRef.current = false;
    }
  }

  const issue = attempt?.error instanceof ValidationError ? attempt.error.issue : null;
  return (
    <>
      <RowCard>
        {options.map((option) => {
          const isRunning = attempt?.status === 'running' && attempt.option.title === option.title;
          return (
            <ListRow
              key={option.title}
              leading={<IconTile icon={option.icon} tone="primary" />}
              title={option.title}
              subtitle={isRunning ? t`Preparing the file…` : option.description}
              trailing={isRunning && <ActivityIndicator color={colors.primary} />}
              aria-busy={isRunning}
              onPress={() => shareOption(option)}
            />
          );
        })}
      </RowCard>
      {issue && <Banner tone="danger" message={describeIssue(issue, formatter)} />}
      {attempt?.status === 'failed' && !issue && (
        <>
          <Banner tone="danger" message={t(EXPORT_FAILURE_MESSAGE)} />
          <Button label={t`Retry`} icon={RotateCw} onPress={() => shareOption(attempt.option)} />
        </>
      )}
    </>
  );
}
