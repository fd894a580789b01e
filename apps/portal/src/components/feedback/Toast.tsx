import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { IoCheckmarkCircle } from 'react-icons/io5';
import styles from './Toast.module.css';

const VISIBLE_MS = 4000;

const ToastContext = createContext<(message: string) => void>(() => {});

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      <div aria-live="polite">
        {message && (
          <p className={styles.toast}>
            <IoCheckmarkCircle size={20} aria-hidden />
            {message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}

/** Says that something worked. A failure stays beside its form instead. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}
