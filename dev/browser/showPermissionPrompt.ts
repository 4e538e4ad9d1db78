import type { PermissionName, PermissionStatus } from '../../src/services/system/Permissions';

const REQUESTED_ACTIONS: Record<PermissionName, string> = {
  activity: 'access your physical activity',
  bluetooth: 'use Bluetooth',
  camera: 'use the camera',
  localNetwork: 'find devices on your local network',
  location: 'access this device’s location',
  nearbyDevices: 'find and connect to nearby devices',
  notifications: 'send you notifications',
  photoLocation: 'read the location of your photos',
};

export const PERMISSION_NAMES = Object.keys(REQUESTED_ACTIONS) as PermissionName[];

const ANSWERS: readonly { status: PermissionStatus; label: string }[] = [
  { status: 'granted', label: 'Allow' },
  { status: 'approximate', label: 'Approximate only' },
  { status: 'denied', label: 'Don’t allow' },
  { status: 'blocked', label: 'Don’t ask again' },
];

export function showPermissionPrompt(name: PermissionName): Promise<PermissionStatus> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-prompt';
  dialog.dir = 'ltr';
  dialog.ariaLabel = 'Simulated system prompt';
  const question = document.createElement('p');
  question.textContent = `Allow the app to ${REQUESTED_ACTIONS[name]}?`;
  dialog.append(question);

  // Escape closes the dialog with no answer.
  let answer: PermissionStatus = 'denied';
  for (const { status, label } of ANSWERS) {
    if (status !== 'approximate' || name === 'location') {
      const button = document.createElement('button');
      button.textContent = label;
      button.onclick = () => {
        answer = status;
        dialog.close();
      };
      dialog.append(button);
    }
  }

  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(answer);
    };
  });
}
