import { useEffect, useState } from 'react';

const TIMEOUT_MS = 15_000;

type BillingCall<Result> = () => Promise<Result>;
type RequestState<Result> = Result | { status: 'idle' | 'running' | 'timed_out' };

export interface BillingRequest<Result> {
  state: RequestState<Result>;
  startRequest(callBilling: BillingCall<Result>): void;
  /** Repeats the last call. */
  retryRequest(): void;
}

/**
 * Tracks the latest billing call. After 15 s the status becomes `timed_out`, but the call is still
 * awaited, because the payment sheet may be open.
 */
export function useBillingRequest<Result>(
  initialCall?: BillingCall<Result>,
): BillingRequest<Result> {
  const [request, setRequest] = useState({ callBilling: initialCall });
  const [state, setState] = useState<RequestState<Result>>({
    status: initialCall ? 'running' : 'idle',
  });

  useEffect(() => {
    if (!request.callBilling) return;
    let isSuperseded = false;
    const timer = setTimeout(() => setState({ status: 'timed_out' }), TIMEOUT_MS);
    void request.callBilling().then((result) => {
      clearTimeout(timer);
      if (!isSuperseded) setState(result);
    });
    return () => {
      isSuperseded = true;
      clearTimeout(timer);
    };
  }, [request]);

  function startRequest(callBilling = request.callBilling): void {
    setState({ status: 'running' });
    setRequest({ callBilling });
  }

  return { state, startRequest, retryRequest: () => startRequest() };
}
