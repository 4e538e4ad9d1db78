import { findMembershipProblems } from './checkXcodeProject';

const MEMBER_PATHS_BY_TARGET = new Map([
  ['Phone', ['ios/Watch/WatchApp.swift', 'ios/Shared/Target.swift']],
  ['Watch', []],
]);

test('reports a file that only another target compiles', () => {
  expect(findMembershipProblems(['ios/Watch/WatchApp.swift'], MEMBER_PATHS_BY_TARGET)).toHaveLength(
    1,
  );
});

test('accepts a shared file in any target', () => {
  expect(findMembershipProblems(['ios/Shared/Target.swift'], MEMBER_PATHS_BY_TARGET)).toEqual([]);
});
