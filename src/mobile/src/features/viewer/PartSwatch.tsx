import { StyleSheet, View } from 'react-native'

export function PartSwatch({ color }: { color: string }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 12, borderRadius: 4 } })
