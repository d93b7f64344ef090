import { createContext, use, useCallback, useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

const FADE_DURATION_MS = 180;

interface SheetModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Sets the overlay with this id, or removes it when `content` is undefined. */
type SetOverlay = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay | undefined>(undefined);

function FadeInLayer({ onClose, children }: Omit<SheetModalProps, 'label'>) {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true }).start();
  }, [opacity]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]} onAccessibilityEscape={onClose}>
      {children}
    </Animated.View>
  );
}

function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays((current) => {
      const updated = new Map(current).set(id, content);
      if (content === undefined) updated.delete(id);
      return updated;
    });
  }, []);
  const layers = [['base', children] as const, ...overlays];
  return (
    <OverlayContext value={setOverlay}>
      {layers.map(([id, content], index) => (
        <View
          key={id}
          accessibilityViewIsModal={index > 0 && index === layers.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

function Overlay({ setOverlay, children }: { setOverlay: SetOverlay; children: ReactNode }) {
  const id = useId();
  useLayoutEffect(() => setOverlay(id, children), [setOverlay, id, children]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlay(id, undefined);
  }, [setOverlay, id]);
  return null;
}

/**
 * UIKit ignores a presentation or dismissal that starts during another one. Two stacked modals that unmount together
 * would leave the lower one on screen, empty and blocking every touch. So a nested sheet is an overlay in its parent's
 * modal, and the modal has no transition that could collide with the next sheet, picker or share dialog.
 */
function IosSheetModal(props: SheetModalProps) {
  const setOverlay = use(OverlayContext);
  const layer = <FadeInLayer {...props} />;
  if (setOverlay) return <Overlay setOverlay={setOverlay}>{layer}</Overlay>;
  return (
    <Modal
      testID="sheet-modal"
      transparent
      animationType="none"
      aria-label={props.label}
      onRequestClose={props.onClose}
    >
      <OverlayHost>{layer}</OverlayHost>
    </Modal>
  );
}

function DialogSheetModal({ label, onClose, children }: SheetModalProps) {
  return (
    <Modal
      testID="sheet-modal"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** The transparent full-screen layer that holds a sheet. */
export const SheetModal = Platform.OS === 'ios' ? IosSheetModal : DialogSheetModal;
