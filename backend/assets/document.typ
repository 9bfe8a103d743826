// Draws a PrintedDocument. The data arrives as JSON, so users' text is never read as markup.
#let doc = json(bytes(sys.inputs.document))

#let accent = rgb("#4A3FD8")
#let faint = rgb("#565D6B")
#let wash = rgb("#F3F1FF")
#let rule = 0.5pt + rgb("#B9BDD3")
#let alignments = (left: left, center: center, right: right)
#let aligned(item) = alignments.at(item.at("align", default: "left"))
#let weighted(item) = if item.at("bold", default: false) { "bold" } else { "regular" }

// Lets a long unbroken run, such as an address or a hash, wrap inside its cell.
#let long-run = regex("[!-~]{24,}")
#let wrapping(value) = if value.len() < 24 or not value.contains(long-run) { value } else {
  show long-run: run => run.text.clusters().map(box).join()
  value
}

#set document(title: doc.title)
#set text(font: ("Noto Sans JP", "Noto Emoji"), lang: "ja", size: 9.5pt, fill: rgb("#111827"))
#set par(leading: 0.75em, spacing: 1.1em)
#set page(
  paper: "a4",
  flipped: doc.at("landscape", default: false),
  margin: (x: 16mm, top: 18mm, bottom: 20mm),
  footer: context text(size: 7.5pt, fill: faint)[
    #doc.title #h(1fr) #counter(page).display("1 / 1", both: true)
  ],
)

#let draw-cell(cell) = {
  if type(cell) == str { return wrapping(cell) }
  let tone = cell.at("tone", default: none)
  let body = text(weight: weighted(cell), wrapping(cell.text))
  if tone == "alert" { body = text(fill: rgb("#B91C1C"), body) }
  if tone == "struck" { body = strike(text(fill: faint, body)) }
  table.cell(
    colspan: cell.at("span", default: 1),
    align: if "align" in cell { aligned(cell) + horizon } else { auto },
    fill: if tone == "shaded" { wash } else if tone == "alert" { rgb("#FEF2F2") },
    body,
  )
}

// The header row above the labels, or no cells when no column has a group.
#let list-group-cells(columns) = {
  let cells = ()
  for group in columns.map(column => column.at("group", default: "")) {
    if cells != () and cells.last().text == group { cells.last().span += 1 } else { cells.push((text: group, span: 1)) }
  }
  if cells.any(cell => cell.text != "") { cells } else { () }
}

#let draw-table(item) = {
  let dense = item.at("dense", default: false)
  let headings = list-group-cells(item.columns) + item.columns.map(column => (text: column.label))
  let labels = headings.map(cell => (..cell, bold: true, tone: "shaded", align: "center"))
  set text(size: if dense { 7pt } else { 8.5pt })
  set par(leading: 0.55em)
  table(
    columns: item.columns.map(column => column.width * 1fr),
    align: item.columns.map(column => aligned(column) + horizon),
    stroke: rule,
    inset: if dense { (x: 3pt, y: 4pt) } else { (x: 5pt, y: 7pt) },
    ..if labels.any(label => label.text != "") { (table.header(..labels.map(draw-cell)),) },
    ..item.rows.flatten().map(draw-cell),
  )
}

// Reads only the numbers of the path's M and L commands. The size is SIGNATURE_BOX.
#let draw-signature(item) = {
  let unit = 0.25pt
  let segments = item.path.matches(regex("([ML])([0-9]+) ([0-9]+)")).map(match => {
    let (command, x, y) = match.captures
    let point = (int(x) * unit, int(y) * unit)
    if command == "M" { curve.move(point) } else { curve.line(point) }
  })
  block(width: 600 * unit, height: 300 * unit, stroke: rule, radius: 4pt, clip: true, breakable: false,
    place(curve(stroke: (thickness: 5 * unit, cap: "round", join: "round"), ..segments)))
}

#let draw(item) = if item.type == "title" {
  block(width: 100%, below: 22pt, inset: (bottom: 12pt), stroke: (bottom: 1.5pt + accent),
    align(center, text(size: 19pt, weight: "bold", tracking: 3pt, item.text)))
} else if item.type == "heading" {
  block(above: 16pt, below: 8pt, sticky: true, text(weight: "bold", fill: accent, item.text))
} else if item.type == "text" {
  let size = (small: 8pt, normal: 9.5pt, large: 13pt).at(item.at("size", default: "normal"))
  block(width: 100%, align(aligned(item), text(size: size, weight: weighted(item), wrapping(item.text))))
} else if item.type == "amount" {
  block(width: 100%, fill: wash, radius: 4pt, inset: 12pt, grid(columns: (1fr, auto), align: horizon,
    text(weight: "bold", item.label), text(size: 17pt, weight: "bold", item.value)))
} else if item.type == "pairs" {
  block(below: 18pt, grid(columns: (auto, 1fr), column-gutter: 14pt, row-gutter: 8pt,
    ..item.rows.map(((label, value)) => (text(fill: faint, label), wrapping(value))).flatten()))
} else if item.type == "table" {
  draw-table(item)
} else if item.type == "columns" {
  block(breakable: false, above: 16pt, below: 20pt, grid(
    columns: item.columns.map(column => column.width * 1fr),
    column-gutter: 28pt,
    ..item.columns.map(column => [#column.blocks.map(draw).join()]),
  ))
} else if item.type == "signature" {
  draw-signature(item)
} else if item.type == "pageBreak" {
  pagebreak(weak: true)
}

// Shaped as one cluster, ﾀﾞ shares its glyph's text mapping with ﾀ, and some viewers copy the wrong kana.
// The rule slows layout, so it applies only to documents that need it.
#let voicing-mark = regex("[ﾞﾟ]")
#show: body => if not sys.inputs.document.contains(voicing-mark) { body } else {
  show voicing-mark: box
  body
}

#doc.blocks.map(draw).join()
