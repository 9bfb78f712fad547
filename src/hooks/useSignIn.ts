import { useMutation } from '@tanstack/react-query';
import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@troyline/domain/api/signIn';
import { ApiError } from '@troyline/domain/api/errors';
import { DEFAULT_REGION } from '@troyline/domain/regions';
import { useState } from 'react';
import { useDeviceState } from '../context/deviceState';
import { usePreferences } from '../context/preferences';
import { useServices } from '../context/services';
import { formatWait } from '../utils/dates';
import { getErrorMessage, hasStatus } from '../utils/errors';
import { useCountdown } from './useCountdown';

export type SignIn = ReturnType<typeof useSignIn>;

export function useSignIn(onSignedIn: (outcome: { needsRegionStep: boolean }) => void) {
  const { api } = useServices();
  const { sessionStore } = useDeviceState();
  const { pricing, isConfirmed, setPricing } = usePreferences();
  const { secondsLeft, startCountdown } = useCountdown();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [sentCount, setSentCount] = useState(0);
  const [error, setError] = useState<Error | null>(null);

  function showError(nextError: Error | null): void {
    setError(nextError);
    startCountdown(nextError instanceof ApiError ? (nextError.body.retryAfter ?? 0) : 0);
  }
  const errorHandlers = { onMutate: () => showError(null), onError: showError };

  const codeRequest = useMutation({
    ...errorHandlers,
    mutationFn: (phone: string) => api.request(requestSignInCodeEndpoint, { body: { phone } }),
    onSuccess({ phone }) {
      setSentCount(phone === sentTo ? sentCount + 1 : 1);
      setSentTo(phone);
    },
  });

  const verification = useMutation({
    ...errorHandlers,
    mutationFn: (body: { phone: string; code: string }) =>
      api.request(verifySignInCodeEndpoint, { body }),
    onSuccess(session) {
      const { regionCode: region, currency } = session.user;
      const adoptsAccountPricing = region !== DEFAULT_REGION && !isConfirmed;
      const isPricingAlike = region === pricing.region && currency === pricing.currency;
      if (adoptsAccountPricing) setPricing({ region, currency });
      sessionStore.setState(session, true);
      onSignedIn({ needsRegionStep: !adoptsAccountPricing && !isPricingAlike });
    },
  });

  function describeError(): string | null {
    if (secondsLeft > 0)
      return `${getErrorMessage(error)} Try again in ${formatWait(secondsLeft)}.`;
    if (hasStatus(error, 429)) return sentTo && 'You can ask for a new code now.';
    return error && getErrorMessage(error);
  }

  return {
    /** The number that the last code went to, in E.164. */
    sentTo,
    errorMessage: describeError(),
    isLocked: secondsLeft > 0,
    isCodeResent: codeRequest.isSuccess && sentCount > 1,
    /** The number as last submitted, to correct it. */
    lastPhone: codeRequest.variables,
    isRequesting: codeRequest.isPending,
    isVerifying: verification.isPending,
    requestCode: codeRequest.mutate,
    verifyCode: verification.mutate,
    changeNumber: () => {
      setSentTo(null);
      showError(null);
    },
  };
}
