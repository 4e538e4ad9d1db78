export const en = {
  direction: 'Direction',
  height: 'Height',
  walkingTime: 'On foot',
  stop: 'Stop',
  disableHaptics: 'Turn vibration off',
  enableHaptics: 'Turn vibration on',
  note: 'Your note',
  remove: {
    action: 'Remove target',
    title: 'Remove “{{name}}”?',
    message: 'It will be deleted from this phone. This can’t be undone.',
    confirm: 'Remove',
    done: '“{{name}}” removed',
  },
  deleted: {
    title: 'This target was deleted',
    message: 'Choose another one to be guided to.',
    action: 'Show targets',
  },
} as const;
