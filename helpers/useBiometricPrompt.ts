import {useCallback, useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import type {AuthenticationPrompt} from '../services/device';
import {useStoreDispatch} from '../store/hooks';
import type {Thunk} from '../store/thunk';
import {messages} from './messages';

type PromptThunk<Result> = (
  prompt: AuthenticationPrompt,
  signal: AbortSignal,
) => Thunk<Promise<Result>>;

/** Dispatches `promptThunk` with localised texts, and aborts a pending prompt on unmount. */
export const useBiometricPrompt = <Result>(
  promptThunk: PromptThunk<Result>,
) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const prompt = {
      title: formatMessage(messages.title),
      cancelLabel: formatMessage(messages.cancel),
    };
    return dispatch(promptThunk(prompt, controllerRef.current.signal));
  }, [dispatch, formatMessage, promptThunk]);
};
