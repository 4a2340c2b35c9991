import { useState, type ReactNode } from "react";
import { Button } from "../../../src/Components/Button.tsx";
import { Section } from "../../../src/Components/Section.tsx";
import { SegmentedControl } from "../../../src/Components/SegmentedControl.tsx";
import { TextField } from "../../../src/Components/TextField.tsx";
import { closePanel } from "../panelStore.ts";
import { presentQrCode, setCameraAccess, useCameraStore } from "../scanner.tsx";

const ACCESS_OPTIONS = [
  { value: "granted", label: "Allowed" },
  { value: "denied", label: "Denied" },
  { value: "blocked", label: "Blocked" },
] as const;

export function CameraSection(): ReactNode {
  const access = useCameraStore((camera) => camera.access);
  const [text, setText] = useState("");
  const presentText = () => {
    presentQrCode(text);
    closePanel();
  };
  return (
    <Section title="Camera" padded>
      <TextField
        label="Text of a QR code"
        helper="tetherline://enroll?server=localhost:3000&code=7K4MQ9XD"
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button variant="tonal" icon="qrcode" label="Show to the camera" onPress={presentText} disabled={text === ""} />
      <SegmentedControl label="Camera access" options={ACCESS_OPTIONS} value={access} onChange={setCameraAccess} />
    </Section>
  );
}
