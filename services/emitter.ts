export type Unsubscribe = () => void;

export const createEmitter = <Value = void>() => {
  const listeners = new Set<(value: Value) => void>();

  return {
    addListener: (listener: (value: Value) => void): Unsubscribe => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** A listener added or removed by another listener is not called. */
    emit: (value: Value): void => {
      for (const listener of [...listeners]) {
        if (listeners.has(listener)) {
          listener(value);
        }
      }
    },
  };
};
