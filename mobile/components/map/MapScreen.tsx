import { StyleSheet } from 'react-native';
import { MapExplorer } from './MapExplorer';
import { MeasuredBox } from './MeasuredBox';

export function MapScreen() {
  return <MeasuredBox style={styles.screen}>{(size) => <MapExplorer size={size} />}</MeasuredBox>;
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
