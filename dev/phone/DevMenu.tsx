import { useRef, useState, type ReactNode } from 'react';
import {
  Button,
  Modal,
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';

import { STAND_IN_OPTIONS, type StandInName, type StandInSettings } from '../standInSettings';

const HOLD_DURATION_MS = 800;
const PHONE_STAND_IN_NAMES: StandInName[] = ['billing', 'server', 'advisor', 'backup', 'account'];

interface DevMenuProps {
  settings: StandInSettings;
  onApplySettings: (settings: StandInSettings) => void;
  onLoadSample: () => void;
  onLoadLarge: () => void;
  children: ReactNode;
}

/** Opens over `children` when two fingers are held on the screen. */
export function DevMenu(props: DevMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [settings, setSettings] = useState(props.settings);
  const holdTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelHold(): void {
    clearTimeout(holdTimeoutRef.current);
  }

  function startHold(event: GestureResponderEvent): void {
    cancelHold();
    if (event.nativeEvent.touches.length !== 2) return;
    holdTimeoutRef.current = setTimeout(() => setIsOpen(true), HOLD_DURATION_MS);
  }

  function selectNextOption(name: StandInName): void {
    const options: readonly string[] = STAND_IN_OPTIONS[name];
    const nextIndex = (options.indexOf(settings[name]) + 1) % options.length;
    setSettings({ ...settings, [name]: options[nextIndex] });
  }

  return (
    <View
      testID="dev-menu-area"
      style={styles.root}
      onTouchStart={startHold}
      onTouchEnd={cancelHold}
      onTouchCancel={cancelHold}
    >
      {props.children}
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <ScrollView contentContainerStyle={styles.menu}>
          <Button title="Load the sample journal" onPress={props.onLoadSample} />
          <Button title="Load 2,000 bakes" onPress={props.onLoadLarge} />
          {PHONE_STAND_IN_NAMES.map((name) => (
            <Button
              key={name}
              title={`${name}: ${settings[name]}`}
              onPress={() => selectNextOption(name)}
            />
          ))}
          <Button title="Apply and reload" onPress={() => props.onApplySettings(settings)} />
          <Button title="Close" onPress={() => setIsOpen(false)} />
        </ScrollView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  menu: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: 24 },
});
