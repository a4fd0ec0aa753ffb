import clsx from 'clsx'
import {
  Slider as AriaSlider,
  SliderFill,
  SliderThumb,
  SliderTrack,
  type SliderProps as AriaSliderProps,
} from 'react-aria-components'
import './Slider.css'

interface SliderProps<Value> extends AriaSliderProps<Value> {
  label: string
  /** One label for each thumb of a range. */
  thumbLabels?: string[]
  className?: string
}

export function Slider<Value extends number | number[]>({
  label,
  thumbLabels,
  className,
  ...props
}: SliderProps<Value>) {
  return (
    <AriaSlider {...props} aria-label={label} className={clsx('slider', className)}>
      <SliderTrack className="slider__track">
        {({ state }) => (
          <>
            <SliderFill className="slider__fill" />
            {state.values.map((_, index) => (
              <SliderThumb
                key={index}
                index={index}
                aria-label={thumbLabels?.[index]}
                className="slider__thumb"
              />
            ))}
          </>
        )}
      </SliderTrack>
    </AriaSlider>
  )
}
