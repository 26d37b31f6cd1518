import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiErrorCode} from 'services/apiError';
import {useRequest, type Request} from 'store/requests';

export interface Answer<Value> {
  /** The last good answer, which a later failure does not take away. */
  value: Value | null;
  error: string | undefined;
  reload: () => void;
  replace: (value: Value) => void;
}

/** Asks whenever the screen comes into view or the payload changes. An answer never undoes a later one. */
export function useAnswer<Payload, Value>(
  request: Request<Payload, Value>,
  payload: Payload,
): Answer<Value> {
  const {t} = useTranslation();
  const [send] = useRequest(request);
  const [good, setGood] = useState<{payload: Payload; value: Value}>();
  const [error, setError] = useState<ApiErrorCode | null>(null);
  const turns = useRef({asked: 0, answered: 0});

  const reload = useCallback(() => {
    const turn = ++turns.current.asked;
    void send(payload).then((outcome) => {
      if (turn > turns.current.answered) {
        turns.current.answered = turn;
        setError(outcome.ok ? null : outcome.error.code);
        if (outcome.ok) {
          setGood({payload, value: outcome.value});
        }
      }
    });
  }, [send, payload]);
  useFocusEffect(reload);

  return {
    value: good && good.payload === payload ? good.value : null,
    error: error ? t(`errors.${error}`) : undefined,
    reload,
    replace(value) {
      turns.current.answered = turns.current.asked;
      setGood({payload, value});
    },
  };
}
