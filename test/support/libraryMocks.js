// Each library's own Jest mock. No module of this project is mocked.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// Jest has no layout events, so a FlatList would never render more than its first frame's cells.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { createElement } = require('react');
  const { default: FlatList } = jest.requireActual('react-native/Libraries/Lists/FlatList');
  const { listViewport } = require('./listViewport');
  return {
    __esModule: true,
    default: (props) => createElement(FlatList, { ...props, initialNumToRender: listViewport.cellCount }),
  };
});

require('../../dev/fakes/installIdleCallback').installIdleCallback();
