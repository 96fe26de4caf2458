import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';

import type { Submission } from './quickEntryState';
import type { QuickEntry } from './useQuickEntry';
import { findKeypadIssue } from '../../domain/piecework/keypadInput';
import { describeError, describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { type Action, TextButton } from '../../ui/TextButton';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';

const MIN_HEIGHT_FOR_TWO_LINES = 640;

type Status = { message: string; isError?: boolean; actions?: Action[] };

type QuickEntryStatusProps = {
  quickEntry: QuickEntry;
  describeSubmission: (submission: Submission) => string;
};

function useStatus({ quickEntry, describeSubmission }: QuickEntryStatusProps): Status {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { state, dispatch, retrySave, undoSave } = quickEntry;
  const { draft, failures, pendingCount, lastSaved } = state;

  const quantityIssue = findKeypadIssue(draft.quantityText);
  if (quantityIssue) {
    return { message: describeIssue(quantityIssue, formatter), isError: true };
  }
  const [failure] = failures;
  if (failure) {
    const { submission, error } = failure;
    const entry = describeSubmission(submission);
    const position = failures.length > 1 ? ` (1/${failures.length})` : '';
    const reason = error === null ? '' : `\n${describeError(error, formatter)}`;
    return {
      message: t`Not saved: ${entry}` + position + reason,
      isError: true,
      actions: [
        { label: t`Discard`, onPress: () => dispatch({ type: 'discard', submission }) },
        { label: t`Retry`, onPress: () => retrySave(failure) },
      ],
    };
  }
  // While a save is pending, lastSaved is not the entry that the user would mean by Undo.
  if (!lastSaved || pendingCount > 0) {
    return { message: '' };
  }
  const entry = describeSubmission(lastSaved.submission);
  return {
    message: t`Added ${entry}`,
    actions: [{ label: t`Undo`, onPress: () => undoSave(lastSaved) }],
  };
}

export function QuickEntryStatus(props: QuickEntryStatusProps): ReactNode {
  const styles = useStyles();
  const { message, isError, actions = [] } = useStatus(props);
  const maxLineCount = useWindowDimensions().height < MIN_HEIGHT_FOR_TWO_LINES ? 1 : 2;
  const color = isError ? 'danger' : 'textMuted';

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    // Scrolls, so that a long message in large text never pushes the keypad off the screen.
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.container, isError && styles.error]}
      contentContainerStyle={styles.content}
    >
      {message !== '' && (
        <View
          accessible
          role={isError ? 'alert' : undefined}
          style={[styles.message, isError && styles.errorMessage]}
        >
          <Icon icon={isError ? CircleAlert : Check} color={color} size={16} />
          <Text
            variant={isError ? 'captionStrong' : 'caption'}
            color={color}
            numberOfLines={isError ? undefined : maxLineCount}
            style={styles.text}
          >
            {message}
          </Text>
        </View>
      )}
      <View style={styles.actions}>
        {actions.map((action) => (
          <TextButton key={action.label} {...action} color={isError ? 'danger' : 'primary'} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 0, minHeight: MIN_TOUCH_SIZE },
  error: {
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.dangerContainer,
  },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  message: {
    flexGrow: 1,
    // Fabric ignores a change of flexBasis on a mounted view.
    width: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  errorMessage: { width: '100%' },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: SPACING.xl,
    marginStart: 'auto',
  },
}));
