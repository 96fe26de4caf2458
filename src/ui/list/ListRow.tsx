import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, type BadgeProps } from '../Badge';
import { CheckboxMark } from '../CheckboxMark';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { type ColorName, SPACING } from '../theme';
import { Touchable, type TouchableProps } from '../Touchable';
import { useTextWidth } from '../useTextWidth';

// Below this text width, a title and a value fit side by side only without the leading icon.
const MIN_WIDTH_FOR_LEADING = 350;

/** When the title would get less room than this, the value moves to its own line. */
function getMinTitleWidth(title: string): number {
  return title.length > 24 ? 150 : 104;
}

export type ListRowProps = Partial<Omit<TouchableProps, 'children' | 'style'>> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** Any color but the default also emphasizes the subtitle. */
  subtitleColor?: ColorName;
  /** A third line, such as a note. */
  detail?: string | null;
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string | null;
  valueCaptionColor?: ColorName;
  badge?: BadgeProps;
  leading?: ReactNode;
  /** Wraps with the value. A control here needs a row without `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** When set, the row is a checkbox. */
  isChecked?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  detail,
  value,
  valueColor,
  valueCaption,
  valueCaptionColor = 'textMuted',
  badge,
  leading,
  trailing,
  hasChevron,
  isChecked,
  label = [title, subtitle, detail, value, valueCaption, badge?.label].filter(Boolean).join(', '),
  ...touchableProps
}: ListRowProps): ReactNode {
  // Set as width: Fabric keeps a view's first flexBasis, also when the row is recycled.
  const titleWidth = getMinTitleWidth(title) * useWindowDimensions().fontScale;
  const hasRoomForLeading = useTextWidth() >= MIN_WIDTH_FOR_LEADING || value === undefined;
  const content = (
    <>
      {hasRoomForLeading && leading}
      <View style={styles.content}>
        <View style={[styles.titles, { width: titleWidth }]}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant={subtitleColor ? 'captionStrong' : 'caption'}
              color={subtitleColor ?? 'textMuted'}
            >
              {subtitle}
            </Text>
          )}
          {!!detail && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </View>
        {!!(value || valueCaption || badge || trailing) && (
          <View style={styles.values}>
            {!!value && (
              <Text variant="bodyStrong" color={valueColor} align="end" isTabular>
                {value}
              </Text>
            )}
            {!!valueCaption && (
              <Text variant="caption" color={valueCaptionColor} align="end">
                {valueCaption}
              </Text>
            )}
            {badge && <Badge {...badge} />}
            {trailing}
          </View>
        )}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
      {isChecked !== undefined && <CheckboxMark isChecked={isChecked} />}
    </>
  );
  if (!touchableProps.onPress) {
    return (
      <View {...(!trailing && { accessible: true, 'aria-label': label })} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      {...(isChecked !== undefined && { role: 'checkbox', 'aria-checked': isChecked })}
      {...touchableProps}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 61,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, paddingVertical: 2 },
  values: { alignItems: 'flex-end', flexShrink: 1, marginStart: 'auto' },
});
