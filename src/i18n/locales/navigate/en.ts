export const en = {
  direction: 'Direction',
  height: 'Height',
  walkingTime: 'On foot',
  stop: 'Stop',
  activeTitle: 'Going to {{name}}',
  lost: 'Guidance ended. {{name}} is no longer available.',
  note: 'Your note',
  remove: {
    action: 'Delete target',
  },
  deleted: {
    title: 'This target was deleted',
    message: 'Choose another one to be guided to.',
    action: 'Show targets',
  },
} as const;
