// The web build does without the slide, and so without loading the animation library.
export { View as Rise } from 'react-native';
