import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ListedName } from '../../domain/workers/parseNameList';
import { getInitials } from '../../domain/workers/workerNames';
import { Avatar } from '../../ui/Avatar';
import { RowCard } from '../../ui/Card';
import { GroupedList } from '../../ui/list/GroupedList';
import { ListRow } from '../../ui/list/ListRow';
import { Section } from '../../ui/list/SectionHeader';
import { Sheet } from '../../ui/sheet/Sheet';

const MAX_INLINE_NAMES = 5;

const DUPLICATE_LABELS = {
  existingWorker: msg`A worker already has this name`,
  earlierLine: msg`Repeated in this list`,
};

type NameListPreviewProps = { names: readonly ListedName[]; skipsDuplicates: boolean };

/** Shows the first few names, duplicates first. The whole list opens in a virtualized sheet. */
export function NameListPreview({ names, skipsDuplicates }: NameListPreviewProps): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortedNames = [
    ...names.filter(({ duplicateOf }) => duplicateOf),
    ...names.filter(({ duplicateOf }) => !duplicateOf),
  ];

  function renderName({ name, lineNumber, duplicateOf }: ListedName): ReactNode {
    return (
      <ListRow
        key={lineNumber}
        leading={<Avatar initials={getInitials(name)} tone={duplicateOf ? 'warning' : 'primary'} />}
        title={name}
        subtitle={duplicateOf && t(DUPLICATE_LABELS[duplicateOf])}
        subtitleColor="warning"
        badge={duplicateOf && skipsDuplicates ? { label: t`Skipped` } : undefined}
      />
    );
  }

  const title = t({ message: 'Preview', context: 'noun' });
  const showAllAction = {
    label: t`Show all`,
    onPress: (): void => {
      Keyboard.dismiss();
      setIsSheetOpen(true);
    },
  };
  return (
    <Section title={title} action={names.length > MAX_INLINE_NAMES ? showAllAction : undefined}>
      <RowCard>{sortedNames.slice(0, MAX_INLINE_NAMES).map(renderName)}</RowCard>
      {isSheetOpen && (
        <Sheet title={title} layout="fixed" onClose={() => setIsSheetOpen(false)}>
          <GroupedList
            sections={[{ key: 'names', items: sortedNames }]}
            getKey={({ lineNumber }) => String(lineNumber)}
            renderItem={renderName}
          />
        </Sheet>
      )}
    </Section>
  );
}
