export type PhonePlatform = 'android' | 'ios';
