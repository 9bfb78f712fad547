import { useMutation } from '@tanstack/react-query';
import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@troyline/domain/api/signIn';
import { ApiError } from '@troyline/domain/api/errors';
import { DEFAULT_REGION } from '@troyline/domain/regions';
import { useState } from 'react';
import { useDeviceState } from '../context/deviceState';
import { usePreferences } from '../context/preferences';
import { useServices } from '../context/services';
import { startSession } from '../utils/accountPricing';
import { hasStatus } from '../utils/errors';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

/** Runs the mutations in turn: a code can arrive before the request that makes it valid ends. */
const SIGN_IN_SCOPE = { id: 'sign-in' };

export type SignIn = ReturnType<typeof useSignIn>;

function getRetryAfterSeconds(error: Error): number {
  return error instanceof ApiError ? (error.body.retryAfter ?? 0) : 0;
}

export function useSignIn(onSignedIn: (outcome: { needsRegionStep: boolean }) => void) {
  const { api } = useServices();
  const deviceState = useDeviceState();
  const { isConfirmed } = usePreferences();
  // A limit on sending leaves the last code valid, so only wrong codes lock its field.
  const resendDelay = useCountdown();
  const lockout = useCountdown();
  const [codePhone, setCodePhone] = useState<string | null>(null);
  const [error, setError] = useState<Error | null>(null);

  const codeRequest = useMutation({
    scope: SIGN_IN_SCOPE,
    mutationFn: (phone: string) => api.request(requestSignInCodeEndpoint, { body: { phone } }),
    onMutate() {
      setError(null);
      return { isResend: codePhone !== null };
    },
    onSuccess({ phone }) {
      setCodePhone(phone);
      resendDelay.startCountdown(RESEND_DELAY_SECONDS);
    },
    onError(requestError) {
      setError(requestError);
      resendDelay.startCountdown(getRetryAfterSeconds(requestError));
    },
  });

  const verification = useMutation({
    scope: SIGN_IN_SCOPE,
    mutationFn: (body: { phone: string; code: string }) =>
      api.request(verifySignInCodeEndpoint, { body }),
    onMutate: () => setError(null),
    onError(verificationError) {
      setError(verificationError);
      lockout.startCountdown(getRetryAfterSeconds(verificationError));
    },
    onSuccess(session) {
      startSession(deviceState, session);
      onSignedIn({ needsRegionStep: session.user.regionCode === DEFAULT_REGION && !isConfirmed });
    },
  });

  const resendWaitSeconds = Math.max(resendDelay.secondsLeft, lockout.secondsLeft);
  const isLimitOver = hasStatus(error, 429) && resendWaitSeconds === 0;

  return {
    /** The number whose code is asked for, in E.164; `null` while the number is asked for. */
    codePhone,
    /** The number as last submitted, to correct it. */
    lastPhone: codeRequest.variables,
    error: isLimitOver ? null : error,
    resendWaitSeconds,
    isLockedOut: lockout.secondsLeft > 0,
    isCodeResent: codeRequest.isSuccess && codeRequest.context?.isResend,
    isCodeDelayed: codeRequest.data?.isDelayed,
    isRequesting: codeRequest.isPending,
    isVerifying: verification.isPending,
    requestCode: codeRequest.mutate,
    verifyCode: verification.mutate,
    /** For a code that arrived although its request failed, or before this screen was opened. */
    openCodeStep: setCodePhone,
    changeNumber: () => {
      setCodePhone(null);
      setError(null);
      resendDelay.startCountdown(0);
      lockout.startCountdown(0);
    },
  };
}
