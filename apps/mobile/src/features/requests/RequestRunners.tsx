import { ANALYSIS_HANDLER } from '@poker-journal/storage/analyses/analysisRequests';
import {
  startRequestRunner,
  type RequestHandler,
} from '@poker-journal/storage/requests/requestRunner';
import { VOICE_EXTRACTION_HANDLER } from '@poker-journal/storage/voice/voiceDrafts';
import { useEffect } from 'react';
import { useStore } from '../../data/store.ts';
import { subscribeToResume } from '../../services/network.ts';
import { useServices } from '../../services/services.ts';

function useRequestRunner<Payload, Result>(handler: RequestHandler<Payload, Result>): void {
  const store = useStore();
  const { api, network } = useServices();
  useEffect(() => {
    const runner = startRequestRunner({ store, api, isOnline: network.isOnline }, handler);
    const unsubscribe = subscribeToResume(network, runner.resumeRequests);
    return () => {
      unsubscribe();
      runner.stopRunner();
    };
  }, [api, handler, network, store]);
}

/** Sends queued requests whichever screen is open. */
export function RequestRunners(): null {
  useRequestRunner(ANALYSIS_HANDLER);
  useRequestRunner(VOICE_EXTRACTION_HANDLER);
  return null;
}
