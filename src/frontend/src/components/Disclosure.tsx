import { ChevronDown } from 'lucide-react'
import type { ReactNode } from 'react'
import {
  Disclosure as AriaDisclosure,
  Button,
  DisclosurePanel,
  type DisclosureProps,
} from 'react-aria-components'
import './Disclosure.css'

export function Disclosure({
  title,
  children,
  ...props
}: DisclosureProps & { title: ReactNode; children: ReactNode }) {
  return (
    <AriaDisclosure {...props}>
      <Button slot="trigger" className="disclosure-trigger row">
        {title}
        <ChevronDown size={16} />
      </Button>
      <DisclosurePanel>{children}</DisclosurePanel>
    </AriaDisclosure>
  )
}
