// Stands in for the Babel helper that react-native-web calls for every element, which is several times slower.
module.exports = Object.assign;
