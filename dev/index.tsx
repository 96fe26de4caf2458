import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';

import { App } from '../src/App';
import { cancelClickAfterDrag } from './browser/cancelClickAfterDrag';
import { createPreviewServices, type PreviewServices } from './browser/createPreviewServices';
import { replacePreviewData } from './browser/replacePreviewData';
import { setFontScale } from './browser/setFontScale';

type LaunchOptions = { data?: string; now?: string };

declare global {
  /** Lets browser tests and screenshots act as the phone's system. */
  interface Window {
    preview: {
      services: PreviewServices;
      setFontScale: typeof setFontScale;
      relaunch: (options: LaunchOptions) => Promise<void>;
    };
  }
}

const { data, ...persistentParameters } = Object.fromEntries(new URLSearchParams(location.search));
// A reload keeps the data instead of replacing it again.
history.replaceState(null, '', `?${new URLSearchParams(persistentParameters)}`);
document.documentElement.classList.toggle('bare', 'bare' in persistentParameters);
cancelClickAfterDrag();

function Preview(): ReactNode {
  const [services, setServices] = useState<PreviewServices | null>(null);

  useEffect(() => {
    async function launchApp({ data, now }: LaunchOptions): Promise<void> {
      const services = createPreviewServices(now);
      if (data) {
        await replacePreviewData(services, data);
      }
      window.preview = { services, setFontScale, relaunch };
      setServices(services);
    }

    async function relaunch(options: LaunchOptions): Promise<void> {
      setServices(null);
      await window.preview.services.waitUntilDatabasesClosed();
      await launchApp(options);
    }

    void launchApp({ data, now: persistentParameters.now });
  }, []);

  return services ? (
    <>
      <App services={services} />
      <services.DialogHost />
    </>
  ) : (
    <p>Preparing the preview…</p>
  );
}

registerRootComponent(Preview);
