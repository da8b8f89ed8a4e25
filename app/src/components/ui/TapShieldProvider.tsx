import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createRequiredContext } from '../../hooks/createRequiredContext';

const DOUBLE_TAP_INTERVAL_MS = 500;

const [TapShieldContext, useTapShield] = createRequiredContext<() => void>('TapShieldContext');
export { useTapShield };

/**
 * Provides `useTapShield`, whose function briefly blocks every tap. Call it when an action puts
 * another control under the finger, so that the second tap of a double tap does not press that one.
 */
export function TapShieldProvider({ children }: PropsWithChildren) {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTaps = useCallback(() => setIsBlocking(true), []);
  useEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return (
    <TapShieldContext value={blockTaps}>
      {children}
      {isBlocking && <View collapsable={false} className="absolute inset-0" />}
    </TapShieldContext>
  );
}
