import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { AdjustmentFormScreen } from './features/adjustments/AdjustmentFormScreen';
import { AdjustmentsScreen } from './features/adjustments/AdjustmentsScreen';
import { BackupScreen } from './features/backup/BackupScreen';
import { RestoreScreen } from './features/backup/RestoreScreen';
import { EquipmentDetailScreen } from './features/equipment/EquipmentDetailScreen';
import { EquipmentFormScreen } from './features/equipment/EquipmentFormScreen';
import { EquipmentMoveScreen } from './features/equipment/EquipmentMoveScreen';
import { EquipmentScreen } from './features/equipment/EquipmentScreen';
import { HomeScreen } from './features/home/HomeScreen';
import { PaymentFormScreen } from './features/payroll/PaymentFormScreen';
import { PaymentsScreen } from './features/payroll/PaymentsScreen';
import { PayrollJournalScreen } from './features/payroll/PayrollJournalScreen';
import { PayslipScreen } from './features/payroll/PayslipScreen';
import { PeriodDetailScreen } from './features/payroll/PeriodDetailScreen';
import { PeriodReviewScreen } from './features/payroll/PeriodReviewScreen';
import { PieceEntryFormScreen } from './features/piecework/PieceEntryFormScreen';
import { PieceworkScreen } from './features/piecework/PieceworkScreen';
import { QuickPieceEntryScreen } from './features/piecework/QuickPieceEntryScreen';
import { WorkTypeFormScreen } from './features/piecework/WorkTypeFormScreen';
import { WorkTypesScreen } from './features/piecework/WorkTypesScreen';
import { BusinessNameFormScreen } from './features/settings/BusinessNameFormScreen';
import { CurrencyFormScreen } from './features/settings/CurrencyFormScreen';
import { DaysOffFormScreen } from './features/settings/DaysOffFormScreen';
import { DeleteAllDataScreen } from './features/settings/DeleteAllDataScreen';
import { PayRulesFormScreen } from './features/settings/PayRulesFormScreen';
import { PeriodScheduleFormScreen } from './features/settings/PeriodScheduleFormScreen';
import { PrivacyScreen } from './features/settings/PrivacyScreen';
import { SettingsScreen } from './features/settings/SettingsScreen';
import { BatchShiftEntryScreen } from './features/shifts/BatchShiftEntryScreen';
import { ShiftFormScreen } from './features/shifts/ShiftFormScreen';
import { ShiftLogScreen } from './features/shifts/ShiftLogScreen';
import { TimeSheetScreen } from './features/timeSheet/TimeSheetScreen';
import { RateFormScreen } from './features/workers/RateFormScreen';
import { RateHistoryScreen } from './features/workers/RateHistoryScreen';
import { WorkerArchiveScreen } from './features/workers/WorkerArchiveScreen';
import { WorkerDetailScreen } from './features/workers/WorkerDetailScreen';
import { WorkerFormScreen } from './features/workers/WorkerFormScreen';
import { WorkerImportScreen } from './features/workers/WorkerImportScreen';
import { WorkerRehireScreen } from './features/workers/WorkerRehireScreen';
import { WorkersScreen } from './features/workers/WorkersScreen';
import type { RouteParams } from './routes';
import { useServices } from './services/ServicesContext';
import { FONTS, useColors } from './ui/theme';

const Stack = createNativeStackNavigator<RouteParams>();

// Each screen sets its title and header buttons through `Screen`.
const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerBackVisible: false,
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: FONTS.semibold, fontWeight: 'normal', fontSize: 17 },
};

export function Navigation(): ReactNode {
  const navigationRef = useNavigationContainerRef();
  const { crashReporter, hideSplashScreen } = useServices();
  const { background, border, primary, text } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background, border, primary, text, card: background },
  };

  function recordScreen(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      crashReporter.recordScreen(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        hideSplashScreen();
        recordScreen();
      }}
      onStateChange={recordScreen}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} options={{ headerShown: false }} />
        <Stack.Screen name="Workers" component={WorkersScreen} />
        <Stack.Screen name="WorkerDetail" component={WorkerDetailScreen} />
        <Stack.Screen name="WorkerForm" component={WorkerFormScreen} />
        <Stack.Screen name="WorkerImport" component={WorkerImportScreen} />
        <Stack.Screen name="WorkerArchive" component={WorkerArchiveScreen} />
        <Stack.Screen name="WorkerRehire" component={WorkerRehireScreen} />
        <Stack.Screen name="RateHistory" component={RateHistoryScreen} />
        <Stack.Screen name="RateForm" component={RateFormScreen} />
        <Stack.Screen name="ShiftLog" component={ShiftLogScreen} />
        <Stack.Screen name="ShiftForm" component={ShiftFormScreen} />
        <Stack.Screen name="BatchShiftEntry" component={BatchShiftEntryScreen} />
        <Stack.Screen name="Piecework" component={PieceworkScreen} />
        <Stack.Screen name="PieceEntryForm" component={PieceEntryFormScreen} />
        <Stack.Screen name="QuickPieceEntry" component={QuickPieceEntryScreen} />
        <Stack.Screen name="WorkTypes" component={WorkTypesScreen} />
        <Stack.Screen name="WorkTypeForm" component={WorkTypeFormScreen} />
        <Stack.Screen name="Adjustments" component={AdjustmentsScreen} />
        <Stack.Screen name="AdjustmentForm" component={AdjustmentFormScreen} />
        <Stack.Screen name="TimeSheet" component={TimeSheetScreen} />
        <Stack.Screen name="PayrollJournal" component={PayrollJournalScreen} />
        <Stack.Screen name="PeriodDetail" component={PeriodDetailScreen} />
        <Stack.Screen name="PeriodReview" component={PeriodReviewScreen} />
        <Stack.Screen name="Payments" component={PaymentsScreen} />
        <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
        <Stack.Screen name="Payslip" component={PayslipScreen} />
        <Stack.Screen name="Equipment" component={EquipmentScreen} />
        <Stack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
        <Stack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
        <Stack.Screen name="EquipmentMove" component={EquipmentMoveScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="BusinessNameForm" component={BusinessNameFormScreen} />
        <Stack.Screen name="CurrencyForm" component={CurrencyFormScreen} />
        <Stack.Screen name="PeriodScheduleForm" component={PeriodScheduleFormScreen} />
        <Stack.Screen name="PayRulesForm" component={PayRulesFormScreen} />
        <Stack.Screen name="DaysOffForm" component={DaysOffFormScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
