import type { Response } from 'express';

import type { AppContext } from '../../core/context.js';
import type { Caller } from '../auth/tokens.service.js';
import { readChanges } from './changeFeed.service.js';
import type { ChangeFeed } from './sync.validation.js';

interface LongPoll {
  caller: Caller;
  orgId: string;
  since: string;
  timeoutSeconds: number;
  response: Response;
}

/** Returns on the first change after `since`, or without changes on timeout, disconnection or shutdown. */
export async function pollChanges({ database, changeListener }: AppContext, poll: LongPoll): Promise<ChangeFeed> {
  const { caller, orgId, since, timeoutSeconds, response } = poll;
  let isTimedOut = timeoutSeconds === 0;
  let resolveWait = () => {};

  const unsubscribe = changeListener.subscribe(orgId, () => resolveWait());
  response.once('close', () => resolveWait());
  const timer = setTimeout(() => {
    isTimedOut = true;
    resolveWait();
  }, timeoutSeconds * 1000);

  try {
    for (;;) {
      // Created before the read, so that a change that commits during the read ends the wait.
      const nextEvent = new Promise<void>((resolve) => (resolveWait = resolve));
      const feed = await readChanges(database, caller, orgId, since);
      if (feed.cursor !== since || isTimedOut || changeListener.isClosed || response.closed) return feed;

      await nextEvent;
      if (response.closed) return feed;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
    // During shutdown, the client's next poll must go to another instance.
    if (changeListener.isClosed) response.set('Connection', 'close');
  }
}
