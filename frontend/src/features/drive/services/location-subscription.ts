import type { Fix } from '@tratta/core';
import { shallow } from 'zustand/vanilla/shallow';
import type { Language } from '@/i18n/language';
import { notificationMessages } from '@/i18n/messages/notification.messages';
import type { AppServices, LocationUpdateOptions } from '@/services/app-services';
import { ignoreError } from '@/services/ignore-error';

type LocationMode = LocationUpdateOptions['mode'];

interface SubscriptionRequest {
  preferredMode: LocationMode;
  /** The language of Android's notification. */
  language: Language;
}

interface SubscriptionListeners {
  onFixes: (fixes: Fix[]) => void;
  /** Called when a failed start or an interruption has changed the mode. */
  onFailure: () => void;
}

export interface LocationSubscription {
  /** Starts or replaces the subscription, or stops it for `null`. Idempotent. */
  setRequest: (request: SubscriptionRequest | null) => void;
  /** Subscribes again, unless that would lose background mode. */
  restartUpdates: () => void;
  /** Returns the mode that is running or starting, or `null` when stopped or failed. */
  getMode: () => LocationMode | null;
}

export function createLocationSubscription(
  { lifecycle, location }: AppServices,
  { onFixes, onFailure }: SubscriptionListeners,
): LocationSubscription {
  let request: SubscriptionRequest | null = null;
  let activeOptions: LocationUpdateOptions | null = null;

  function startUpdates(mode: LocationMode, language: Language): void {
    const options: LocationUpdateOptions = {
      mode,
      notification: notificationMessages[language],
      onFixes: (fixes) => {
        // A batch can still arrive while the stop is being applied.
        if (request) onFixes(fixes);
      },
      onInterrupt: handleFailure,
    };
    activeOptions = options;
    location.startUpdates(options).catch(handleFailure);

    function handleFailure(): void {
      if (activeOptions !== options) return;
      activeOptions = null;
      // Android refuses background mode without an active Activity, as on a launch from the car.
      if (mode === 'background') startUpdates('foreground', language);
      onFailure();
    }
  }

  function restartUpdates(): void {
    const isIrreplaceable = activeOptions?.mode === 'background' && !lifecycle.isForeground();
    if (request && !isIrreplaceable) startUpdates(request.preferredMode, request.language);
  }

  function setRequest(nextRequest: SubscriptionRequest | null): void {
    if (shallow(nextRequest, request)) return;
    request = nextRequest;
    if (request) return restartUpdates();
    activeOptions = null;
    location.stopUpdates().catch(ignoreError);
  }

  lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground && activeOptions?.mode !== request?.preferredMode) restartUpdates();
  });

  return { setRequest, restartUpdates, getMode: () => activeOptions?.mode ?? null };
}
