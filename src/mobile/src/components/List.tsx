import { Children, isValidElement, type ReactNode } from 'react'
import { View, type Role } from 'react-native'
import { createStyles } from '../theme'
import { Card } from './Card'

interface ListProps {
  role?: Role
  label?: string
  children: ReactNode
}

/** A card of rows with dividers between them. */
export function List({ role, label, children }: ListProps) {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card role={role} aria-label={label} style={styles.list}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  list: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}))
