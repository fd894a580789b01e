// On a busy machine, a request can take longer than the 10 seconds that the phone gives it.
AbortSignal.timeout = () => new AbortController().signal;
