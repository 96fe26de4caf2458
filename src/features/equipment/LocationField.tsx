import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  isSameLocation,
  type LocationUsage,
  suggestLocations,
} from '../../domain/equipment/locations';
import { Chip, ChipGroup } from '../../ui/Chip';
import { TextField } from '../../ui/form/TextField';
import type { FieldBinding } from '../../ui/form/useParsedForm';
import { SPACING } from '../../ui/theme';

type LocationFieldProps = {
  field: FieldBinding<string>;
  locations: readonly LocationUsage[];
  placeholder: string;
};

export function LocationField({ field, locations, placeholder }: LocationFieldProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.field}>
      <TextField field={field} label={t`Location`} placeholder={placeholder} autoCorrect={false} />
      <ChipGroup>
        {suggestLocations(field.value, locations).map((location) => (
          <Chip
            key={location}
            label={location}
            isSelected={isSameLocation(location, field.value)}
            onPress={() => {
              Keyboard.dismiss();
              field.setValue(location);
            }}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
