import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Messages within this time of each other are joined, because iOS cuts off the earlier one. */
export const ANNOUNCEMENT_DEBOUNCE_MS = 300;

const pendingMessagesByGroup = new Map<string, string>();
let flushTimeout: ReturnType<typeof setTimeout> | undefined;

function flushMessages(): void {
  const text = [...pendingMessagesByGroup.values()].join('\n');
  pendingMessagesByGroup.clear();
  if (text !== '') AccessibilityInfo.announceForAccessibility(text);
}

/** Queues `message` unless `group` already has one. Returns the function that cancels it. */
function queueMessage(message: string, group = message): (() => void) | undefined {
  if (pendingMessagesByGroup.has(group)) return undefined;
  pendingMessagesByGroup.set(group, message);
  clearTimeout(flushTimeout);
  flushTimeout = setTimeout(flushMessages, ANNOUNCEMENT_DEBOUNCE_MS);
  return () => {
    if (pendingMessagesByGroup.get(group) === message) pendingMessagesByGroup.delete(group);
  };
}

/**
 * Has the screen reader speak `message` when it appears or changes, which role="alert" and
 * aria-live don't do on both platforms. Of simultaneous messages in a `group`, only the first is
 * spoken.
 */
export function useAnnouncement(message: string | undefined, group?: string): void {
  useEffect(() => (message ? queueMessage(message, group) : undefined), [message, group]);
}

/** As `useAnnouncement`, but silent for the initial `message`. */
export function useChangeAnnouncement(message: string | undefined): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message === previousMessageRef.current) return undefined;
    previousMessageRef.current = message;
    return message ? queueMessage(message) : undefined;
  }, [message]);
}
