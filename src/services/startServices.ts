import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { refreshAccount, setCachedAccount } from './api/account';
import { onRequestSettled, setApiBaseUrl } from './api/client';
import { useAppearanceStore } from './appearanceStore';
import { clearAuthSession, onSignOut, restoreAuthSession } from './auth/authSession';
import { getAuthToken } from './auth/authStore';
import { startTokenRevocation } from './auth/tokenRevocation';
import { monitorConnectivity } from './connectivity';
import type { DeviceServices } from './device/deviceServices';
import { setIntroductionAccepted, useIntroductionStore } from './match/introductionStore';
import { startLocalMedia } from './media/localMedia';
import { outbox } from './outbox/outbox';
import { clearPostDraft, usePostDraftStore } from './posts/postDraftStore';
import { usePushPromptStore } from './pushPromptStore';
import { resyncQueries } from './query/queryClient';
import {
  deletePersistedQueryCache,
  persistQueryCache,
  restoreQueryCache,
} from './query/queryPersistence';
import { realtimeClient } from './realtime/realtimeClient';
import { clearDrafts, useDraftStore } from './threads/draftStore';
import { subscribeToThreadEvents } from './threads/threadEvents';

/**
 * Restores what the phone has saved, without waiting for a request, and connects the services to
 * each other. Resolves to the function that stops them.
 */
export async function startServices(deviceServices: DeviceServices): Promise<() => void> {
  setApiBaseUrl(deviceServices.getApiBaseUrl());
  await Promise.all([
    restoreQueryCache(),
    useAppearanceStore.persist.rehydrate(),
    useDraftStore.persist.rehydrate(),
    useIntroductionStore.persist.rehydrate(),
    usePostDraftStore.persist.rehydrate(),
    usePushPromptStore.persist.rehydrate(),
  ]);

  const subscriptions = [
    startLocalMedia(deviceServices.mediaFiles),
    onSignOut(realtimeClient.disconnect),
    onSignOut(() => void deletePersistedQueryCache()),
    onSignOut(clearDrafts),
    onSignOut(clearPostDraft),
    onSignOut(() => setIntroductionAccepted(false)),
    await outbox.start(),
    // Offline this can fail. The next signed-out launch repeats it.
    onSignOut(() => void deviceServices.pushNotifications.unregister().catch(console.warn)),
    await restoreAuthSession(deviceServices.tokenStore),
    persistQueryCache(),
    monitorConnectivity(),
    await startTokenRevocation(deviceServices.tokenStore),
    subscribeToThreadEvents(),
    ...monitorAccountStatus(),
    realtimeClient.onResync(() => void resyncQueries()),
    onlineManager.subscribe((isOnline) => isOnline && realtimeClient.retry()),
    onForeground(realtimeClient.resumeFromBackground),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function monitorAccountStatus(): (() => void)[] {
  return [
    onRequestSettled(({ token, error }) => {
      // A late response to an earlier account says nothing about this one.
      if (token === null || token !== getAuthToken()) return;
      if (error?.code === 'unauthorized') clearAuthSession();
      if (error?.body?.suspension) setCachedAccount({ suspension: error.body.suspension });
    }),
    realtimeClient.onRejected((reason) => {
      if (reason === 'tokenRevoked') clearAuthSession();
      else void refreshAccount();
    }),
    realtimeClient.subscribe('account.updated', () => void refreshAccount()),
  ];
}

function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
