import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides `children` from screen readers while a sheet or dialog is open, which a portal does not do. */
export function ModalBackground({ children }: { children: ReactNode }) {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;

  return (
    <SetModalCountContext value={setModalCount}>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
    </SetModalCountContext>
  );
}

export function useRegisterModal(isOpen: boolean): void {
  const setModalCount = useContext(SetModalCountContext);

  useEffect(() => {
    if (!isOpen || !setModalCount) return;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isOpen, setModalCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
