export * from './history';
export * from './limits';
export * from './links';
export * from './standardReplies';
export * from './suggestedQuestions';
export * from './types';
