import { AppState } from 'react-native';

import type { AppStateService } from '../services/appState';

export const appState: AppStateService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      listener(status === 'active' || status === 'background' ? status : 'inactive');
    });
    return () => subscription.remove();
  },
};
