export function ControlPanel() {
  return null;
}
