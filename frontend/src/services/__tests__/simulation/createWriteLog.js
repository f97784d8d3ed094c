import { QUEUE_KEY_PREFIX } from '../../storage/storageKeys.js';

function describeMilestone({ type, reason, at, startedAt, endedAt }) {
  if (startedAt) return `${startedAt} shift_start`;
  if (endedAt) return `${endedAt} shift_end`;
  return `${at} ${reason ?? type}`;
}

/** Accept is not queued, and the decline that GO OFFLINE implies is no tap of its own. */
function isTappedMilestone({ offerId, type, reason, dispatchShiftId }) {
  const isAcceptance = offerId && !type && !reason;
  return !isAcceptance && reason !== 'shift_ending' && !dispatchShiftId;
}

/** Lists the writes that the app confirmed to the driver and those that took effect, in the same form. */
export function createWriteLog({ device, server, getTimestamp, isSignedIn }) {
  const { account, otherAccount } = server;
  const attempts = [];
  const storedFixesById = new Map();
  // The end of an auth session also ends an unconfirmed shift, which is no tap of its own.
  const impliedShiftEnds = new Set();

  device.storage.setCallInterceptor((methodName, key, text) => {
    if (methodName !== 'setItem' || !key.startsWith(QUEUE_KEY_PREFIX)) return;
    const { payload } = JSON.parse(text).value;
    if (key.endsWith('/fixes')) payload.forEach((fix) => storedFixesById.set(fix.id, fix));
    if (key.endsWith('/shift_end') && !isSignedIn()) impliedShiftEnds.add(describeMilestone(payload));
  });

  const omitImpliedShiftEnds = (descriptions) =>
    descriptions.filter((description) => !impliedShiftEnds.has(description));

  /** The outcome stays 'unknown' when the process dies first. Such a write may take effect at most once. */
  async function trackAttempt({ kind, description, result, failureOutcome }) {
    const attempt = { kind, description, outcome: 'unknown' };
    attempts.push(attempt);
    try {
      await result;
      attempt.outcome = 'recorded';
    } catch (error) {
      attempt.outcome = failureOutcome;
      throw error;
    }
  }

  function listAttempts(kind, outcome) {
    return attempts
      .filter((attempt) => attempt.kind === kind && attempt.outcome === outcome)
      .map(({ description }) => description);
  }

  function omitUnknownAttempts(kind, descriptions) {
    return listAttempts(kind, 'unknown').reduce(
      (remaining, description) =>
        remaining.includes(description) ? remaining.toSpliced(remaining.indexOf(description), 1) : remaining,
      descriptions,
    );
  }

  /** The server discards what a phone records before it learns that dispatch ended the shift. */
  function isAfterDispatchEnd(fix) {
    return account.appliedWrites.some(
      (write) => write.dispatchShiftId === fix.shiftId && fix.at > write.endedAt,
    );
  }

  /** A failed message that the driver sends again follows the ones sent meanwhile. */
  function trackMessageRetry({ id, sentAt, body }) {
    if (account.messages.some((message) => message.id === id)) return;
    const index = attempts.findIndex(({ description }) => description === `${sentAt} ${body}`);
    attempts.push(...attempts.splice(index, 1));
  }

  function getRecordedWrites() {
    return {
      milestones: omitImpliedShiftEnds(listAttempts('milestones', 'recorded')),
      messages: listAttempts('messages', 'recorded'),
      signatures: listAttempts('signatures', 'recorded'),
      fixes: [...storedFixesById.values()].filter((fix) => !isAfterDispatchEnd(fix)).map(({ at }) => at),
      otherDriver: [],
    };
  }

  async function getAppliedWrites() {
    const milestones = account.appliedWrites.filter(isTappedMilestone).map(describeMilestone);
    const messages = account.messages
      .filter(({ sender }) => sender === 'driver')
      .map(({ sentAt, body }) => `${sentAt} ${body}`);
    const signatures = await Promise.all(account.signatures.map(({ file }) => file.text()));
    return {
      milestones: omitUnknownAttempts('milestones', omitImpliedShiftEnds(milestones)),
      messages: omitUnknownAttempts('messages', messages),
      signatures: omitUnknownAttempts('signatures', signatures),
      fixes: account.fixes.map(({ at }) => at),
      otherDriver: [...otherAccount.appliedWrites, ...otherAccount.messages, ...otherAccount.signatures],
    };
  }

  return {
    trackWrite: (kind, label, result) =>
      trackAttempt({ kind, description: `${getTimestamp()} ${label}`, result, failureOutcome: 'refused' }),
    // The image is stored before its event, so it can be uploaded although the action failed.
    trackSignature: (fileContent, result) =>
      trackAttempt({ kind: 'signatures', description: fileContent, result, failureOutcome: 'unknown' }),
    trackMessageRetry,
    getStoredFixes: () => [...storedFixesById.values()],
    getRecordedWrites,
    getAppliedWrites,
  };
}
