// The pages of a score: title block, chord diagrams, the engraved systems and page numbers.

#let score = json(bytes(sys.inputs.score))
#let margin = score.page.margin_mm * 1mm
#let text-height = score.page.height_mm * 1mm - 2 * margin
#let min-system-gap = if score.is_full_score { 4mm } else { 2mm }

// The systems bring their own side margins.
#let pad-sides(body) = pad(x: margin, body)

#let draw-title-block() = pad-sides({
  align(center, text(size: 22pt, weight: "semibold", score.title))
  v(5mm)
  grid(
    columns: (3fr, 2fr),
    column-gutter: 8mm,
    align: (left + bottom, right + bottom),
    par(leading: 0.45em, text(size: 9.5pt, score.captions.join(linebreak()))), text(size: 11pt, score.composer),
  )
})

#let draw-diagram(diagram) = {
  let (string-gap, fret-gap, radius) = (1.8mm, 2.4mm, 0.7mm)
  let width = string-gap * (diagram.frets.len() - 1)
  let height = fret-gap * diagram.fret_count
  let get-x(string) = width - string-gap * (string - 1)
  let get-y(fret) = fret-gap * (fret - diagram.first_fret + 0.5)
  let place-centered(x, y, body) = place(dx: x, dy: y, box(width: 0pt, height: 0pt, place(center + horizon, body)))
  let fretboard = box(width: width, height: height, {
    for index in range(diagram.fret_count + 1) {
      let is-nut = index == 0 and diagram.first_fret == 1
      place(dy: index * fret-gap, line(length: width, stroke: if is-nut { 1.6pt } else { 0.4pt }))
    }
    for (string, fret) in diagram.frets.enumerate(start: 1) {
      place(dx: get-x(string), line(angle: 90deg, length: height, stroke: 0.4pt))
      if fret == none {
        place-centered(get-x(string), -1.5mm, text(size: 8pt, top-edge: "bounds", bottom-edge: "bounds", "×"))
      } else if fret == 0 {
        place-centered(get-x(string), -1.4mm, circle(radius: 0.55mm, stroke: 0.4pt))
      } else {
        place-centered(get-x(string), get-y(fret), circle(radius: radius, fill: black))
      }
    }
    if diagram.barre != none {
      let (fret, first_string, last_string) = diagram.barre
      let (start, end) = (last_string, first_string).map(string => (get-x(string), get-y(fret)))
      place(line(start: start, end: end, stroke: 2 * radius))
    }
    if diagram.first_fret > 1 {
      place(dx: width + 1.2mm, dy: 0.5mm, text(size: 7pt)[#(diagram.first_fret)fr])
    }
  })
  let label = text(size: if diagram.symbol.clusters().len() > 7 { 7.5pt } else { 10pt }, diagram.symbol)
  box(width: 16.5mm, inset: (top: 3mm), stack(spacing: 3.4mm, label, fretboard))
}

#let draw-diagrams() = pad-sides(align(center, score.diagrams.map(draw-diagram).join()))

// A system of a large ensemble can be taller than its page allows, and is then scaled down to fit.
#let draw-system(svg, is-first) = context {
  let max-height = text-height - 2 * min-system-gap
  if is-first { max-height -= measure(draw-title-block(), width: page.width).height }
  let system = image(bytes(svg), format: "svg", width: page.width)
  let height = measure(system).height
  if height > max-height { scale(max-height / height * 100%, reflow: true, system) } else { system }
}

#set document(title: score.title, author: score.composer, date: none)
// Libertinus Serif comes with typst, and the others are in the font directory.
#set text(
  font: ("Libertinus Serif", "Noto Serif CJK JP", "Noto Naskh Arabic", "Noto Serif Devanagari", "Noto Serif Thai"),
)
// A title that comes from a file name may have no spaces, so a line may also break inside a long word.
#show regex("[^\\s_]{22}|_"): fragment => fragment + box()
#set block(spacing: 0pt)
#set par(spacing: 0pt)
#set page(
  width: score.page.width_mm * 1mm,
  height: score.page.height_mm * 1mm,
  margin: (x: 0pt, y: margin),
  header: context if here().page() > 1 {
    set text(size: 9pt)
    pad-sides(grid(columns: (10mm, 1fr, 10mm), align: (left, center, right), none, score.title, str(here().page())))
  },
)

#draw-title-block()
// A full score needs its first page for the music, so its chord diagrams follow the last system.
#if not score.is_full_score { pad(bottom: 2mm, draw-diagrams()) }
#for (index, svg) in score.systems.enumerate() {
  block(width: 100%, above: min-system-gap, breakable: false, align(center, draw-system(svg, index == 0)))
  v(1fr)
}
#if score.is_full_score and score.diagrams.len() > 0 { draw-diagrams() }
// Fractional spaces spread the systems over each page. This one keeps a short last page at the top.
#v(16fr)
