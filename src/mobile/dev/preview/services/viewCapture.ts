import type { Services } from '../../../src/services/Services'

/** The only captured view holds the score page, whose document is wrapped in an SVG image here. */
export const viewCapture: Services['viewCapture'] = {
  async captureDataUri(view) {
    const frame = (view as unknown as HTMLElement).querySelector('iframe')
    if (!frame?.contentDocument) throw new Error('The captured view contains no iframe')
    const page = new XMLSerializer().serializeToString(frame.contentDocument.documentElement)
    const rules = [...frame.contentDocument.styleSheets].flatMap((sheet) => [...sheet.cssRules])
    const css = rules.map((rule) => rule.cssText).join('')
    const style = `<style><![CDATA[${css} * { scrollbar-width: none !important }]]></style>`
    const size = `width="${frame.clientWidth}" height="${frame.clientHeight}"`
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${style}<foreignObject ${size}>${page}</foreignObject></svg>`
    return `data:image/svg+xml,${encodeURIComponent(svg)}`
  },
}
